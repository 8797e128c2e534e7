import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Heading } from '../atoms/Heading';
import { SyncNotice } from '../organisms/SyncNotice';
import { Screen } from './Screen';
import { ScreenContent } from './ScreenContent';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

/** A tab with a large title, the offline notice and pull to refresh. */
export function TabScreen({ title, trailing, children }: TabScreenProps): ReactElement {
  const account = useAccount();
  return (
    <Screen>
      <ScreenContent onRefresh={account.syncAccount}>
        <View style={[layout.splitRow, styles.title]}>
          <Heading variant="title">{title}</Heading>
          {trailing}
        </View>
        <SyncNotice />
        {children}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: -spacing.xs, marginBottom: spacing.xs } });
