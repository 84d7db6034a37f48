import type { Phone } from "../phone/phone";
import { usePhone } from "./usePhone";

/** The phone's notifications, rings first. */
export function Shade({ phone }: { phone: Phone }) {
  usePhone(phone);
  const items = [
    ...phone.alerts().map((alert) => ({ ...alert, link: undefined })),
    ...Object.values(phone.data.notifications),
  ];
  return (
    <ul className="shade" aria-label="Notifications">
      {items.map(({ title, body, link, target, buttons }, index) => (
        <li key={index} data-testid="notification">
          <button className="message" onClick={() => phone.open(link)}>
            <strong>{title}</strong> {body}
          </button>
          {buttons?.map((button) => (
            <button
              key={button.id}
              onClick={() => phone.press(button.id, target)}
            >
              {button.title}
            </button>
          ))}
        </li>
      ))}
    </ul>
  );
}
