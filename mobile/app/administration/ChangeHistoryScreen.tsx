import type { HistoryEntry, NewKey, Role, Setting } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Text } from '@/components/ui/Text';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { t } from '@/locales';
import type { history } from '@/locales/en';
import { formatDate, formatTime } from '@/utils/format';

const FIRST_ROWS = 50;

function describeChange([field, value]: [string, string]): string {
  if (field === 'password') return t('history.passwordChanged');
  if (field === 'active') return t(value === 'true' ? 'history.reactivated' : 'users.inactive');

  const words: Record<string, string> = {
    '': t('common.none'),
    true: t('history.yes'),
    false: t('history.no'),
    app: t('common.appName'),
    erp: 'ERP',
  };
  const shown =
    field === 'role'
      ? t(`roles.${value as Role}`)
      : field === 'access'
        ? t(`keys.levels.${value as NewKey['access']}`)
        : (words[value] ?? value);
  return `${t(`history.fields.${field as keyof typeof history.fields}`)}: ${shown}`;
}

export function ChangeHistoryScreen(): ReactNode {
  const [request, setRequest] = useState({ search: '', limit: FIRST_ROWS });
  const query = useServerQuery<HistoryEntry[]>('/history', request);
  const list = {
    query,
    search: request.search,
    setSearch: (search: string) => setRequest({ search, limit: FIRST_ROWS }),
    loadMore: () =>
      query.data?.length === request.limit && setRequest({ ...request, limit: request.limit * 2 }),
  };
  return (
    <ListScreen
      title={t('history.title')}
      list={list}
      searchLabel={t('history.search')}
      empty={{
        icon: 'history',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
      }}
      renderItem={({ action, subject, actorName, at, changes }) => (
        <Card
          title={t(`history.actions.${action}`, {
            subject:
              action === 'settingChanged'
                ? t(`history.settings.${subject as Setting['key']}`)
                : subject,
          })}
          lines={[
            {
              icon: 'person',
              text: `${actorName ?? t('history.commandLine')} · ${formatDate(at)} ${formatTime(at)}`,
            },
          ]}
        >
          {Object.entries(changes).map((change) => (
            <Text key={change[0]} variant="small">
              {describeChange(change)}
            </Text>
          ))}
        </Card>
      )}
    />
  );
}
