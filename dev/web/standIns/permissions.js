import {getDeviceState, updateDeviceState} from '../deviceState';

export function setPermissionStatus(name, status) {
  updateDeviceState({permissionStatuses: {...getDeviceState().permissionStatuses, [name]: status}});
}

/** Sets the status that the next system prompt for `name` results in. With null, the prompt stays open. */
export function setPermissionAnswer(name, answer) {
  updateDeviceState({permissionAnswers: {...getDeviceState().permissionAnswers, [name]: answer}});
}

export const permissions = {
  check: async name => getDeviceState().permissionStatuses[name],
  async request(name) {
    const {permissionStatuses, permissionAnswers} = getDeviceState();
    if (permissionStatuses[name] === 'denied') {
      if (permissionAnswers[name] === null) {
        return new Promise(() => {});
      }
      setPermissionStatus(name, permissionAnswers[name]);
    }
    return permissions.check(name);
  },
  openSettings: async () => updateDeviceState({settingsOpenCount: getDeviceState().settingsOpenCount + 1}),
};
