import { StaffRole, listStaff, type StaffMember } from '@notary/core/contract/offices';
import { useState, type ReactNode } from 'react';
import { useEndpoint } from '@/api';
import { Button, Group, GroupRow, Loaded, SettingsScreen } from '@/components';
import { useT } from '@/lang';
import { AddStaffSheet } from './AddStaffSheet';
import { MemberSheet } from './MemberSheet';

export function StaffScreen(): ReactNode {
  const t = useT();
  const query = useEndpoint(listStaff);
  const [editing, setEditing] = useState<StaffMember | 'new' | null>(null);
  const close = (): void => setEditing(null);
  return (
    <SettingsScreen
      title={t('staff.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="person-add-outline"
          label={t('staff.add')}
          needsConnection
          onPress={() => setEditing('new')}
        />
      }
    >
      <Loaded query={query}>
        {members =>
          StaffRole.options
            .filter(role => members.some(member => member.role === role))
            .map(role => (
              <Group key={role} title={t(`model.role.${role}`)}>
                {members
                  .filter(member => member.role === role)
                  .map(member => (
                    <GroupRow
                      key={member.id}
                      icon="person-outline"
                      label={member.fullName}
                      detail={[
                        member.phone,
                        member.unit,
                        member.openCases > 0 && t('staff.openCases', { count: member.openCases }),
                      ]
                        .filter(Boolean)
                        .join(' · ')}
                      onPress={() => setEditing(member)}
                    />
                  ))}
              </Group>
            ))
        }
      </Loaded>
      {editing === 'new' ? (
        <AddStaffSheet onClose={close} />
      ) : (
        editing && <MemberSheet member={editing} onClose={close} />
      )}
    </SettingsScreen>
  );
}
