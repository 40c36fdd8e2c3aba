import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { QueryState } from '../data/QueryState';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';

const SHOWN_AT_FIRST = 5;

type Props<T> = {
  title: string;
  action?: Action;
  query: UseQueryResult<T>;
  /** Stands in for the rows when there are none. */
  empty: string;
  children(data: T): ReactElement[];
};

/** A titled panel of one report's first rows. The last figures stay, dimmed, while others load. */
export function ReportSection<T>({ title, action, query, empty, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);

  function body(): ReactNode {
    if (query.data === undefined)
      return (
        <Panel padded>
          <QueryState query={query} />
        </Panel>
      );
    const rows = children(query.data);
    if (rows.length === 0)
      return (
        <Panel padded>
          <Text color="muted">{empty}</Text>
        </Panel>
      );
    return (
      <Panel>
        {isWhole ? rows : rows.slice(0, SHOWN_AT_FIRST)}
        {rows.length > SHOWN_AT_FIRST && (
          <Button
            kind="plain"
            label={t(isWhole ? 'reports.showLess' : 'reports.showMore')}
            onPress={() => setIsWhole(!isWhole)}
          />
        )}
      </Panel>
    );
  }

  return (
    <Section title={title} action={action}>
      <View aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.stale}>
        {body()}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.5 } });
