/** The profile and device that a request's token belongs to. */
export interface Caller {
  profileId: string;
  deviceId: string;
  displayName: string;
  zone: string;
}
