import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { PressTarget } from '../../../components/buttons/PressTarget';
import { Card } from '../../../components/layout/Card';
import { usePalette } from '../../../hooks/usePalette';
import { space } from '../../../theme/metrics';
import type { PurchaseStore } from '../../../stores/subscription/PurchaseStore';
import type { JSX } from 'react';

export const PERIOD_LABELS = {
  yearly: { name: 'Yearly', unit: 'year' },
  monthly: { name: 'Monthly', unit: 'month' },
} as const;

export const PlanPicker = observer(function PlanPicker({
  purchaseStore,
}: {
  purchaseStore: PurchaseStore;
}): JSX.Element | null {
  const palette = usePalette();
  const { products, selectedProduct, runningRequest } = purchaseStore;

  if (runningRequest === 'loadProducts') {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading prices"
          color={palette.textMuted}
        />
      </Card>
    );
  }
  if (products.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {products.map((product) => {
        const { name, unit } = PERIOD_LABELS[product.period];
        const isSelected = product === selectedProduct;
        return (
          <PressTarget
            key={product.productId}
            role="radio"
            label={`${name}, ${product.displayPrice} per ${unit}`}
            aria-checked={isSelected}
            isDisabled={runningRequest !== null}
            onPress={() => purchaseStore.selectProduct(product)}
            style={styles.plan}
          >
            <Card
              style={[
                styles.card,
                isSelected && [
                  styles.selected,
                  { borderColor: palette.accent },
                ],
              ]}
            >
              <View style={styles.nameRow}>
                <AppText variant="caption" tone="textMuted">
                  {name}
                </AppText>
                {isSelected && (
                  <AppIcon
                    name="check-circle"
                    size={17}
                    color={palette.accentText}
                  />
                )}
              </View>
              <AppText variant="heading" maxFontSizeMultiplier={1.5}>
                {product.displayPrice}
              </AppText>
              <AppText variant="caption" tone="textMuted">
                per {unit}
              </AppText>
            </Card>
          </PressTarget>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  loading: { minHeight: 90, justifyContent: 'center' },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  plan: { flexGrow: 1, minWidth: '45%' },
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 11 },
  selected: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 10 },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
