export { FavouritesScreen as default } from '@/components/products/favourites-screen';
