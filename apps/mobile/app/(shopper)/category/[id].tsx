export { CategoryScreen as default } from '@/components/categories/category-screen';
