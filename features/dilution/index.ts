export { productStore } from './stores/productStore';
