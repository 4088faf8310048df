import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFolders } from '../../../api/documents/folder-queries';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { getFolderPath } from '../folder-tree';

interface BreadcrumbsProps {
  folderId: string | null;
  onSelect: (folderId: string | null) => void;
}

export function Breadcrumbs({ folderId, onSelect }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const folders = useFolders();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToCurrentFolder = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const path = [
    { id: null, name: t('documents.title') },
    ...getFolderPath(folders.items, folderId),
  ];
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="navigation"
      aria-label={t('folders.path')}
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToCurrentFolder}
      onContentSizeChange={scrollToCurrentFolder}
      contentContainerStyle={styles.path}
    >
      {path.slice(0, -1).map(({ id, name }) => (
        <Fragment key={String(id)}>
          <Touchable role="link" onPress={() => onSelect(id)} style={styles.link}>
            <Text variant="label" weight="medium" color="accent" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-forward" size={14} />
        </Fragment>
      ))}
      <Text
        variant="label"
        weight="regular"
        color="textMuted"
        numberOfLines={1}
        style={styles.current}
      >
        {path.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}

const MAX_NAME_WIDTH = 180;

const styles = StyleSheet.create({
  path: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  link: {
    minWidth: sizes.touchTarget,
    maxWidth: MAX_NAME_WIDTH,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  current: { maxWidth: MAX_NAME_WIDTH },
});
