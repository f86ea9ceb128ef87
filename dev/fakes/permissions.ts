import type { PermissionKind, PermissionService, PermissionStatus } from '../../src/services/permissions';

type PromptAnswer = 'granted' | 'denied';

interface FakePermissions extends PermissionService {
  readStatus(kind: PermissionKind): PermissionStatus;
  /** Changes the status as the system settings would. Every status is `granted` at first. */
  setStatus(kind: PermissionKind, status: PermissionStatus): void;
  /** Makes `kind` undetermined and sets the answer to its prompt. A promise keeps the prompt open. */
  setPromptAnswer(kind: PermissionKind, answer: PromptAnswer | Promise<PromptAnswer>): void;
  getOpenedSettings(): ('app' | 'wifi')[];
}

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<PermissionKind, PermissionStatus>();
  const answers = new Map<PermissionKind, PromptAnswer | Promise<PromptAnswer>>();
  const openedSettings: ('app' | 'wifi')[] = [];

  function readStatus(kind: PermissionKind): PermissionStatus {
    return statuses.get(kind) ?? 'granted';
  }

  return {
    getStatus: async (kind) => readStatus(kind),
    async request(kind) {
      if (readStatus(kind) === 'undetermined') {
        statuses.set(kind, await (answers.get(kind) ?? 'granted'));
      }
      return readStatus(kind);
    },
    openAppSettings() {
      openedSettings.push('app');
    },
    openWifiSettings() {
      openedSettings.push('wifi');
    },
    readStatus,
    setStatus(kind, status) {
      statuses.set(kind, status);
    },
    setPromptAnswer(kind, answer) {
      statuses.set(kind, 'undetermined');
      answers.set(kind, answer);
    },
    getOpenedSettings: () => [...openedSettings],
  };
}
