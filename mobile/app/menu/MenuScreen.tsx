import { groupBy } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGrid } from '@/components/dashboard/MenuGrid';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useProfile } from '@/context/session';
import { MENU } from '@/navigation/menu';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile().user;
  const sections = groupBy(
    MENU.filter(({ roles }) => roles.includes(role)),
    ({ section }) => section,
  );
  return (
    <Screen title={t('menu.title')}>
      {[...sections].map(([section, entries]) => (
        <Section key={section} title={t(`menu.sections.${section}`)}>
          <MenuGrid entries={entries} />
        </Section>
      ))}
    </Screen>
  );
}
