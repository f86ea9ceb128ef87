/** Files in assets/alerts, without `.wav`. app.config.ts bundles them as native resources. */
export const ALERT_SOUND_NAME = 'alert';
export const ALARM_SOUND_NAME = 'alarm';
