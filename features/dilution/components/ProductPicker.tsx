import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { BUNDLED_PRODUCTS, PRODUCT_CATEGORY_NAMES } from '@/content/dilution';
import { Button, Icon, ListCard, ListRow, RowGroup, Section, Sheet } from '@/shared/components/ui';

import { productStore } from '../stores/productStore';
import { describeProductRatio } from '../utils/productFacts';

const BUNDLED_GROUPS = Object.entries(PRODUCT_CATEGORY_NAMES).map(([category, title]) => ({
  title,
  description: 'Generic examples. The product’s label governs.',
  products: BUNDLED_PRODUCTS.filter((product) => product.category === category),
}));

interface ProductPickerProps {
  /** Undefined selects a typed ratio. */
  selectedId: string | undefined;
  onSelect: (productId: string | undefined) => void;
  onClose: () => void;
}

export function ProductPicker({ selectedId, onSelect, onClose }: ProductPickerProps) {
  const savedProducts = productStore.collection.useValue();
  const groups = [
    { title: 'My products', description: undefined, products: savedProducts },
    ...BUNDLED_GROUPS,
  ].filter(({ products }) => products.length > 0);

  function createRowProps(id: string | undefined, title: string, subtitle: string) {
    const isSelected = id === selectedId;
    return {
      title,
      subtitle,
      accessibilityLabel: `${title}, ${subtitle}${isSelected ? ', selected' : ''}`,
      trailing: isSelected && <Icon icon={Check} color="primary" />,
      onPress: () => {
        onClose();
        onSelect(id);
      },
    };
  }

  function openNewProductForm() {
    onClose();
    router.push('/dilution/products/new');
  }

  return (
    <Sheet
      title="Products"
      onClose={onClose}
      footer={<Button icon={Plus} label="Add a product" onPress={openNewProductForm} />}
    >
      <ListCard {...createRowProps(undefined, 'Type a ratio', 'Calculate without a product')} />
      {groups.map(({ products, ...sectionProps }) => (
        <Section key={sectionProps.title} {...sectionProps}>
          <RowGroup>
            {products.map((product) => (
              <ListRow
                key={product.id}
                {...createRowProps(product.id, product.name, describeProductRatio(product))}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
}
