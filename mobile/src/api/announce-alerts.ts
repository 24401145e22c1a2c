import { getUnreadAlerts } from '@notary/core/contract/alerts';
import { AppState } from 'react-native';
import { z } from 'zod';
import { askToNotify, notify, setBadge } from '@/device/notifications';
import { i18n } from '@/lang';
import { vault } from '@/stores/vault';
import { call } from './client';

const ANNOUNCED = 'announced-alerts';

/** Raises one local notification for each case with unread news that this device has not told. */
export async function announceAlerts(): Promise<void> {
  const { count, newest } = await call(getUnreadAlerts);
  const announced = (await vault.readJson(ANNOUNCED, z.array(z.string()))) ?? [];
  const fresh = newest.filter(({ id }) => !announced.includes(id));
  await setBadge(count);
  if (fresh.length === 0) return;

  // The system's question is put when there is first something to tell.
  if (AppState.currentState === 'active') await askToNotify();
  const latest = fresh.filter(
    alert => alert === fresh.find(({ caseId }) => caseId === alert.caseId),
  );
  for (const { kind, caseId } of latest) {
    await notify({
      id: caseId,
      title: i18n.t(`alerts.kind.${kind}`),
      body: i18n.t('alerts.tapToOpen'),
      path: `/cases/${caseId}`,
    });
  }
  await vault.writeJson(
    ANNOUNCED,
    newest.map(({ id }) => id),
  );
}
