/** The displayed notifications whose ids start with `idPrefix`. */
export function listNotifications(phone, idPrefix) {
  return Object.values(phone.data.notifications).filter(({ id }) =>
    id.startsWith(idPrefix),
  );
}
