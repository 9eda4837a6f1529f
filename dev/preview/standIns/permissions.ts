import type { PermissionService } from '../../../src/services/DeviceServices';
import { getDeviceState, updateDeviceState } from '../device/deviceState';
import { showSystemDialog } from '../device/systemDialog';
import { openApp } from '../screen/sampleApps';
import type { PermissionName, PermissionStatus } from '../simulatorTypes';

const PROMPTS: Record<PermissionName, string> = {
  camera: 'Allow Chalkbeam to use the camera?',
  notifications: 'Allow Chalkbeam to send notifications?',
};

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  updateDeviceState({ permissions: { ...getDeviceState().permissions, [name]: status } });
}

function isGranted(name: PermissionName): boolean {
  return getDeviceState().permissions[name] === 'granted';
}

async function promptForPermission(name: PermissionName, title: string): Promise<void> {
  const choices = ['Allow', 'Don’t allow'] as const;
  const choice = await showSystemDialog({ title, message: PROMPTS[name], choices });
  setPermission(name, choice === 'Allow' ? 'granted' : 'denied');
}

async function requestPermission(name: PermissionName): Promise<void> {
  if (getDeviceState().permissions[name] === 'undecided') {
    await promptForPermission(name, 'Permission');
  }
}

export const permissions: PermissionService = {
  async requestCamera() {
    await requestPermission('camera');
    return isGranted('camera');
  },
  checkCamera: async () => isGranted('camera'),
  requestLocalNetwork: () => updateDeviceState({ hasRequestedLocalNetwork: true }),
  requestNotifications: () => requestPermission('notifications'),
  async openSystemSettings() {
    // Resolves when Settings opens. The app stays in the background until the user has decided.
    openApp('switcher');
    void promptForPermission('camera', 'System settings').then(() => openApp('chalkbeam'));
  },
};
