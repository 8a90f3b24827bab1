import { useServices } from '../contexts/ServicesContext';

/** Returns a function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { systemSettings, crashReporter } = useServices();
  return () => {
    systemSettings.openAppSettings().catch((error) => crashReporter.reportError(error));
  };
}
