export { DilutionScreen } from './screens/DilutionScreen';
export { EditProductScreen, NewProductScreen } from './screens/ProductFormScreens';
export { SdsReferenceScreen } from './screens/SdsReferenceScreen';
export { productStore } from './stores/productStore';
