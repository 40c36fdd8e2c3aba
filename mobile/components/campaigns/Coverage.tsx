import { useNavigation } from '@react-navigation/native';
import type { CampaignCoverage } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { Item } from '../data/Item';
import { Meter } from '../data/Meter';
import { ReportSection } from '../reports/ReportSection';

type Rows = CampaignCoverage['territories'];

export function Coverage({ campaignId }: { campaignId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useServerQuery<CampaignCoverage>(`/reports/campaigns/${campaignId}`);

  function withTotal(rows: Rows): Rows {
    if (rows.length < 2) return rows;
    const sum = (field: 'stores' | 'covered'): number =>
      rows.reduce((total, row) => total + row[field], 0);
    return [
      {
        id: 'all',
        name: t('customers.allTerritories'),
        stores: sum('stores'),
        covered: sum('covered'),
      },
      ...rows,
    ];
  }

  return (
    <>
      <ReportSection title={t('campaigns.coverage')} query={query} empty={t('campaigns.noStores')}>
        {({ territories }) =>
          withTotal(territories).map(({ id, name, stores, covered }) => (
            <Meter
              key={id}
              title={name}
              figure={t('campaigns.covered', { covered, stores })}
              share={covered / stores}
            />
          ))
        }
      </ReportSection>
      {Boolean(query.data?.waiting.length) && (
        <ReportSection title={t('campaigns.waiting')} query={query} empty={t('campaigns.noStores')}>
          {({ waiting }) =>
            waiting.map(({ id, name }) => (
              <Item
                key={id}
                icon="storefront"
                title={name}
                onPress={() => navigation.navigate('Customer', { id })}
              />
            ))
          }
        </ReportSection>
      )}
    </>
  );
}
