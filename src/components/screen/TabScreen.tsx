import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { DomainSwitcher } from '../domains/DomainSwitcher';
import { SyncBanner } from '../sync/SyncBanner';
import { BrandHeader } from './BrandHeader';
import { TabTitle, type TabTitleProps } from './TabTitle';

interface TabScreenProps extends TabTitleProps {
  chips?: ReactNode;
}

/** The frame of a tab: the domain header, the large title, its chips and the offline banner. */
export function TabScreen({
  chips,
  children,
  ...titleProps
}: PropsWithChildren<TabScreenProps>): ReactElement {
  return (
    <View style={styles.container}>
      <BrandHeader>
        <View style={styles.topRow}>
          <DomainSwitcher />
        </View>
        <TabTitle {...titleProps} />
        {chips}
      </BrandHeader>
      <SyncBanner isTopLevel />
      <View style={styles.container}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
