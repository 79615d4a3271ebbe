import type { ScenarioChanges } from '../../fakes/scenario';

export type ControlName = keyof ScenarioChanges;

type ControlGroups = {
  [Name in ControlName]: { title: string; labels: Record<Required<ScenarioChanges>[Name], string> };
};

export const CONTROL_GROUPS: ControlGroups = {
  relay: { title: 'Relay', labels: { real: 'Real, on PostgreSQL', fake: 'Simulated' } },
  reading: {
    title: 'Next scan',
    labels: {
      correct: 'Correct',
      discardWin: 'Discard win',
      misread: 'One misread',
      severalUncertain: 'Several uncertain',
      noWinningTile: 'No winning tile',
      oneKan: '1 kan',
      twoKans: '2 kans',
      threeKans: '3 kans',
      fourKans: '4 kans',
      closedKan: 'Closed kan, 2 face down',
      oneTile: '1 tile',
      thirtyTiles: '30 tiles',
      slow: 'Slow, 10 s',
      timeout: 'Timeout, 20 s',
      failure: 'Failure',
      noTiles: 'No tiles',
      quotaExhausted: 'Quota error, 429',
    },
  },
  connection: {
    title: 'Connection',
    labels: { online: 'Online', offline: 'Offline', relayUnreachable: 'Relay unreachable' },
  },
  camera: {
    title: 'Camera',
    labels: { allowed: 'Allowed', asking: 'Not asked yet', denied: 'Denied', missing: 'No camera' },
  },
  quota: {
    title: "Set today's quota",
    labels: {
      full: '20 scans left',
      lastScan: '1 scan left',
      used: 'Scans used',
      lastAd: 'Scans used, 1 ad left',
      noAds: 'Scans and ads used',
    },
  },
  ad: {
    title: 'Rewarded ad',
    labels: {
      house: 'Real ad',
      finished: 'Finished',
      dismissed: 'Dismissed',
      unavailable: 'Unavailable',
    },
  },
  bonus: {
    title: 'Bonus after an ad',
    labels: { delivered: 'Delivered', failing: 'Delivery fails' },
  },
};
