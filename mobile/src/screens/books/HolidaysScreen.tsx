import { listHolidays, removeHoliday } from '@notary/core/contract/books';
import { formatDay, vietnamYear, type Day } from '@notary/core/time';
import { useState, type ReactNode } from 'react';
import { serverNow, useCommand, useEndpoint } from '@/api';
import { ConfirmSheet, ListRow, ListScreen, Notice, RoundButton, Text } from '@/components';
import { useT } from '@/lang';
import { useUser } from '@/stores/session';
import { HolidaySheet } from './HolidaySheet';
import { YearStepper } from './YearStepper';

export function HolidaysScreen(): ReactNode {
  const t = useT();
  const mayEdit = useUser()?.role === 'manager';
  const [year, setYear] = useState(() => vietnamYear(serverNow()));
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Day | null>(null);
  const list = useEndpoint(listHolidays, { params: { year } });
  const remove = useCommand(removeHoliday, { quiet: true });
  return (
    <ListScreen
      title={t('drafting.holidays.title')}
      actions={
        mayEdit && (
          <RoundButton
            primary
            icon="add"
            label={t('drafting.holidays.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
      header={
        <>
          <Text variant="small" muted>
            {t('drafting.holidays.hint')} {mayEdit ? '' : t('drafting.holidays.managerOnly')}
          </Text>
          <YearStepper year={year} onChange={setYear} />
          {list.data?.edited === false && (
            <Notice tone="caution" message={t('drafting.holidays.unedited')} />
          )}
        </>
      }
      list={list}
      items={list.data?.holidays}
      keyOf={holiday => holiday.day}
      renderItem={({ day, name }, index) => (
        <ListRow
          index={index}
          title={formatDay(day)}
          subtitle={name}
          trailing={
            mayEdit && (
              <RoundButton
                icon="trash-outline"
                label={t('drafting.holidays.remove', { day: formatDay(day) })}
                onPress={() => setRemoving(day)}
              />
            )
          }
        />
      )}
      empty={{ icon: 'calendar-clear-outline', title: t('drafting.holidays.empty', { year }) }}
    >
      {adding && (
        <HolidaySheet
          onSaved={day => setYear(Number(day.slice(0, 4)))}
          onClose={() => setAdding(false)}
        />
      )}
      {removing && (
        <ConfirmSheet
          visible
          destructive
          needsConnection
          title={t('drafting.holidays.removeTitle', { day: formatDay(removing) })}
          message={t('drafting.holidays.recount')}
          confirmLabel={t('common.remove')}
          onConfirm={() => remove.mutateAsync({ params: { day: removing } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </ListScreen>
  );
}
