import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { spacing } from '../../theme/dimensions';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { Button } from '../atoms/Button';
import { ScreenFooter } from './ScreenFooter';

interface PagerFooterProps extends PropsWithChildren {
  index: number;
  length: number;
  onChange(index: number): void;
  /** Replaces Next on the last page. */
  lastLabel: string;
  onLastPress(): void;
}

/** Previous and Next at fixed positions, with `children` between them. */
export function PagerFooter({
  index,
  length,
  onChange,
  lastLabel,
  onLastPress,
  children,
}: PagerFooterProps): ReactElement {
  const { t } = useTranslation();
  const isLast = index === length - 1;
  const nextLabel = isLast ? lastLabel : t('common.next');
  const guardStyle = useDoubleTapGuard(nextLabel);
  const sharedProps = { style: styles.button, maxFontScale: COMPACT_FONT_SCALE };
  return (
    <ScreenFooter>
      <Button
        {...sharedProps}
        label={t('common.previous')}
        tone="neutral"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      {children}
      <Button
        {...sharedProps}
        label={nextLabel}
        style={[styles.button, isLast && guardStyle]}
        onPress={isLast ? onLastPress : () => onChange(index + 1)}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.xs } });
