import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme';
import { Divider } from '../ui/Divider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const EMPTY_CELL = { text: '—', color: 'onSurfaceVariant' };

/** Intl joins an amount and its currency with a no-break space, so a narrow column would split the symbol. */
function allowLineBreaks(text) {
  return text.replace(/\s/g, ' ');
}

/** One row of the comparison. `getCell(column)` returns `{ text, caption?, color? }`, or nothing for a blank. */
export function ComparisonRow({ label, columns, getCell, variant = 'body' }) {
  function renderCell(column) {
    const { text, caption, color } = getCell(column) ?? EMPTY_CELL;
    const cellLabel = [column.listing.title, label, text, caption].filter(Boolean).join(', ');
    return (
      <Column key={column.listing.id} isFlexible accessible role="group" aria-label={cellLabel}>
        <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {allowLineBreaks(text)}
        </Text>
        {Boolean(caption) && (
          <Text
            variant="caption"
            color={color ?? 'onSurfaceVariant'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="label" color="onSurfaceVariant">
          {label}
        </Text>
        <Row style={styles.cells}>{columns.map(renderCell)}</Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: 'flex-start' },
});
