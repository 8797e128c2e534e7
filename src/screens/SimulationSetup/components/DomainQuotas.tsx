import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { ListCard } from '../../../components/molecules/ListCard';
import { allocateQuotas } from '../../../domain/draw';
import type { Certification } from '../../../domain/models';
import { getDomainName } from '../../../i18n/domainNames';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import type { FontWeight } from '../../../theme/typography';

/** How many questions each domain contributes to a simulation, and the pass mark. */
export function DomainQuotas({
  certification,
  length,
}: {
  certification: Certification;
  length: number;
}): ReactElement {
  const { t } = useTranslation();
  const quotas = allocateQuotas(certification.domains, length);
  return (
    <ListCard>
      {certification.domains.map((domain, index) => (
        <ValueRow
          key={domain.id}
          label={getDomainName(t, domain, 'full')}
          value={String(quotas[index])}
        />
      ))}
      <ValueRow
        label={t('setup.passMark')}
        labelWeight="semiBold"
        value={t('format.percent', { value: certification.passMarkPct })}
      />
    </ListCard>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  labelWeight?: FontWeight;
}

function ValueRow({ label, value, labelWeight }: ValueRowProps): ReactElement {
  return (
    <View accessible style={[layout.row, styles.row]}>
      <AppText weight={labelWeight} style={layout.fill}>
        {label}
      </AppText>
      <AppText weight="bold">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
