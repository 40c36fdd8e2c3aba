import { useTheme } from '@react-navigation/native';
import type { DaySales } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useProfile } from '@/context/session';
import { fontSize, usePalette } from '@/styles/theme';
import { formatNumber, formatShortDay, formatWeekday } from '@/utils/format';
import { Fact } from '../data/Fact';

const HEIGHT = 190;

type Props = { days: DaySales[]; onOpen(day: string): void };

/** A tap on the line picks a day, whose figure stands below and opens its sales. */
export function DailyChart({ days, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { fontFamily } = useTheme().fonts.regular;
  const { formatMoney } = useProfile();
  const [width, setWidth] = useState(0);
  const [pickedDay, setPickedDay] = useState<string>();
  const picked = days.find(({ day }) => day === pickedDay) ?? days.at(-1);
  if (!picked) return null;

  return (
    <>
      <View style={styles.chart} onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={t('dashboard.chart')}
            data={days}
            xKey="day"
            yKey="amount"
            width={width}
            height={HEIGHT}
            area
            showDots={false}
            showHorizontalGridLines
            labelStrategy="skip"
            selectedIndex={days.indexOf(picked)}
            interaction={{ mode: 'tap', onSelect: ({ raw }) => setPickedDay(raw?.day) }}
            formatXLabel={(day) => formatShortDay(String(day))}
            formatYLabel={formatNumber}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              axis: colors.border,
              text: colors.text,
              mutedText: colors.muted,
              series: [colors.accent],
              typography: { fontFamily, axisLabelSize: fontSize.xs },
            }}
          />
        )}
      </View>
      <Fact
        label={formatWeekday(picked.day)}
        value={formatMoney(picked.amount)}
        onPress={() => onOpen(picked.day)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
