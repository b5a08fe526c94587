import type { PermissionName, Permissions, PermissionStatus } from '../../src/services';
import { pageDialogs, showAlert } from './pageDialogs';
import { permissionStatuses, setPermission } from './phoneSettings';

interface Choice {
  label: string;
  answer: PermissionStatus;
}

const REFUSE: Choice = { label: 'Don’t allow', answer: 'refused' };
const ALLOW: Choice = { label: 'Allow', answer: 'granted' };

export const PERMISSION_CHOICES: Record<PermissionName, Choice[]> = {
  location: [
    REFUSE,
    { label: 'Approximate', answer: 'approximate' },
    { label: 'While using', answer: 'while_using' },
    { label: 'Always', answer: 'granted' },
  ],
  motion: [REFUSE, ALLOW],
  notifications: [REFUSE, ALLOW],
};

export const pagePermissions: Permissions = {
  check: async (name) => permissionStatuses.value[name],
  async request(name) {
    const title = `Allow “Fleet Driving” to use ${name}?`;
    setPermission(name, await showAlert({ title, buttons: PERMISSION_CHOICES[name] }));
  },
  async openSettings(page) {
    pageDialogs.alert({
      title: `A phone opens its “${page}” settings here`,
      message: 'In the preview, change them in the dev panel.',
      closeLabel: 'OK',
    });
  },
};
