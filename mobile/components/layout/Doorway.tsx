import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, space, themedStyles } from '@/styles/theme';
import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';
import { Stack } from './Stack';

type Props = { title: string; message: string; children: ReactNode };

/** The shell of the screens that come before the app itself. */
export function Doorway({ title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack align="center">
            <BrandMark />
            <Text role="heading" variant="display" align="center">
              {title}
            </Text>
            <Text color="muted" align="center">
              {message}
            </Text>
          </Stack>
          <Stack gap="md">{children}</Stack>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  content: {
    ...column,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.xxl,
  },
}));
