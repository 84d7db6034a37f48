/** True means granted, or that this OS has no such permission. */
export interface Permissions {
  notifications: boolean;
  /** Android's exact alarms, or iOS's AlarmKit. */
  exactAlarms: boolean;
  fullScreen: boolean;
  /** False when Android's battery setting for the app is "Restricted". */
  background: boolean;
}

export const allGranted: Permissions = {
  notifications: true,
  exactAlarms: true,
  fullScreen: true,
  background: true,
};
