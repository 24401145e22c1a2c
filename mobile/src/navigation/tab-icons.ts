import type { TabName } from './access';

/** An SF Symbol for iOS, and an Ionicon for Android and the browser. */
export const TAB_ICONS = {
  start: { symbol: 'house', icon: 'home' },
  requests: { symbol: 'doc.text', icon: 'document-text' },
  queue: { symbol: 'tray.full', icon: 'file-tray-full' },
  statistics: { symbol: 'chart.bar', icon: 'stats-chart' },
  sync: { symbol: 'arrow.triangle.2.circlepath', icon: 'sync-circle' },
  archive: { symbol: 'archivebox', icon: 'archive' },
  verify: { symbol: 'checkmark.shield', icon: 'shield-checkmark' },
  profile: { symbol: 'person.crop.circle', icon: 'person-circle' },
} as const satisfies Record<TabName, object>;
