import { DeferralCause, MAX_METERED_SIZE_MB } from '../../lib/backupPolicy';

const MESSAGE_BY_CAUSE = {
  [DeferralCause.UNKNOWN_BACKUP]:
    'Your cloud backup wasn’t made from the data now on this device, so Verso hasn’t replaced it.',
  [DeferralCause.LARGER_BACKUP]:
    'Your cloud backup holds more ratings or notes than this device, so Verso hasn’t replaced it.',
  [DeferralCause.STATUS_LOST]:
    'Automatic backup stopped when the data on this device was damaged. Your cloud backup may hold more.',
  [DeferralCause.OFFLINE]: 'Your backup is waiting for a connection.',
  [DeferralCause.METERED]: `Your backup is over ${MAX_METERED_SIZE_MB} MB, and is waiting for Wi-Fi.`,
};

export const describeDeferral = ({ cause, detail }) =>
  MESSAGE_BY_CAUSE[cause] ?? `The last automatic backup failed. ${detail}`;
