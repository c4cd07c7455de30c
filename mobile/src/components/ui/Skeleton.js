import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { Card } from './Card';
import { Column } from './Layout';

const CARD_COUNT = 3;
const LINE_WIDTHS = ['70%', '45%', '90%'];

export function Skeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.surfaceVariant }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { height: 16, borderRadius: radius.xs },
});
