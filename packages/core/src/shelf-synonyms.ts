import type { ShelfId } from './taxonomy';

/**
 * Other words that shoppers search a whole shelf by: singulars, dialect and French. Brands and
 * kinds of product stay out, or "rice" would find everything in the pantry.
 */
export const shelfSynonyms: Readonly<Partial<Record<ShelfId, string>>> = {
  electronics: 'électronique',
  fashion: 'mode موضة',
  beauty: 'cosmetics beauté cosmétiques تجميل',
  groceries: 'grocery supermarket épicerie alimentation سوبرماركت غذائية',
  home: 'household maison منزلية',
  pharmacy: 'pharmacie صيدليات',

  phones:
    'smartphones mobiles cellphones téléphones هاتف موبايل موبايلات جوالات تلفونات تليفونات خلوي',
  tablets: 'tablettes تابلت',
  computers: 'pc laptops ordinateurs حاسوب كمبيوترات كومبيوتر لابتوبات',
  televisions: 'tv televisions téléviseurs تلفاز تليفزيون شاشات',
  audio: 'صوت',
  cameras: 'photography تصوير',
  gaming: 'videogames جيمنج قيمنق',
  wearables: 'wearables',
  chargers: 'chargeurs',

  womenswear: 'womenswear clothes ladies vêtements femmes حريمي نساء',
  menswear: 'menswear clothes vêtements hommes رجال',
  kidswear: 'kidswear clothes children vêtements enfants',
  modest_wear: 'modest محجبات',
  traditional_wear: 'traditionnel تقليدية',
  shoes: 'footwear chaussures حذاء جزم كنادر صباط',
  bags: 'sac sacs حقيبة شنط شنطة',
  jewellery: 'jewelry bijoux حلي',
  accessories: 'accessoires',

  perfumes: 'fragrances parfums عطر برفان',
  makeup: 'maquillage ميكب ماكياج',
  skincare: 'skin peau',
  haircare: 'hair cheveux',
  bath: 'bain',
  grooming: 'rasage',

  produce: 'fruits légumes خضروات خضراوات خضر فاكهة',
  meat: 'viandes poissons لحم لحمة سمك',
  dairy: 'laitiers',
  bakery: 'boulangerie مخبز',
  pantry: 'مونة',
  spices: 'épices توابل عطارة',
  dates_nuts: 'ياميش',
  sweets: 'confiserie حلوى سناكس',
  drinks: 'beverages boissons',

  furniture: 'meubles موبيليا عفش',
  appliances: 'électroménager كهرومنزلية',
  kitchen: 'kitchenware cookware cuisine أواني',
  bedding: 'literie أفرشة',
  decor: 'decoration ديكورات إنارة',
  cleaning: 'detergents nettoyage تنظيف',
  tools: 'hardware outils bricolage عدة',
  garden: 'gardening jardin plantes حديقة',

  medicines: 'medication drugs médicaments دواء علاج',
  vitamins: 'vitamines compléments',
  first_aid: 'secours',
  baby_care: 'babies bébé رضع',
  oral_care: 'dental dentaire',

  books: 'livres كتاب',
  stationery: 'papeterie مكتبية مدرسية',
  toys: 'toy jouets لعب لعبة',
  sports: 'fitness رياضية',
  automotive: 'automotive cars voiture سيارة',
  pets: 'pets animaux',
  gifts: 'cadeaux fleurs هدية',
  crafts: 'crafts handmade artisanat',
  music: 'musique موسيقى',
};
