import type { Contact } from '@shelfround/domain';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Row } from '../layout/Stack';

export function Contacts({ contacts }: { contacts: Contact[] }): ReactNode {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('customers.contacts')}>
      <Panel>
        {contacts.map(({ name, phone, email }, index) => {
          const [title = '', ...rest] = [name, phone, email].filter(Boolean);
          const actions = (
            <Row>
              {email ? (
                <IconButton
                  kind="secondary"
                  icon="mail-outline"
                  label={t('customers.write', { email })}
                  onPress={() => openURL(`mailto:${encodeURIComponent(email)}`)}
                />
              ) : null}
              {phone ? (
                <IconButton
                  kind="secondary"
                  icon="call"
                  label={t('customers.call', { phone })}
                  onPress={() => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
                />
              ) : null}
            </Row>
          );
          return <Item key={index} title={title} subtitle={rest.join('\n')} end={actions} />;
        })}
      </Panel>
    </Section>
  );
}
