import type { Localised } from './language';

export const categoryIds = [
  'electronics',
  'fashion',
  'beauty',
  'groceries',
  'home',
  'pharmacy',
  'other',
] as const;
export type CategoryId = (typeof categoryIds)[number];

export const categoryNames: Readonly<Record<CategoryId, Localised>> = {
  electronics: { ar: 'إلكترونيات', en: 'Electronics' },
  fashion: { ar: 'أزياء', en: 'Fashion' },
  beauty: { ar: 'الجمال والعناية', en: 'Beauty' },
  groceries: { ar: 'بقالة', en: 'Groceries' },
  home: { ar: 'المنزل', en: 'Home' },
  pharmacy: { ar: 'صيدلية', en: 'Pharmacy' },
  other: { ar: 'أخرى', en: 'Other' },
};

/** In the order they are shown. No id is shared with a category or another subcategory. */
const subcategories = {
  phones: { category: 'electronics', ar: 'هواتف', en: 'Phones' },
  tablets: { category: 'electronics', ar: 'أجهزة لوحية', en: 'Tablets' },
  computers: { category: 'electronics', ar: 'حواسيب', en: 'Computers' },
  televisions: { category: 'electronics', ar: 'تلفزيونات', en: 'TVs' },
  audio: { category: 'electronics', ar: 'سماعات وصوتيات', en: 'Audio' },
  cameras: { category: 'electronics', ar: 'كاميرات', en: 'Cameras' },
  gaming: { category: 'electronics', ar: 'ألعاب فيديو', en: 'Gaming' },
  wearables: { category: 'electronics', ar: 'ساعات ذكية', en: 'Smartwatches' },
  chargers: { category: 'electronics', ar: 'شواحن وملحقات', en: 'Chargers & accessories' },

  womenswear: { category: 'fashion', ar: 'ملابس نسائية', en: 'Women’s clothing' },
  menswear: { category: 'fashion', ar: 'ملابس رجالية', en: 'Men’s clothing' },
  kidswear: { category: 'fashion', ar: 'ملابس أطفال', en: 'Kids’ clothing' },
  modest_wear: { category: 'fashion', ar: 'عبايات وحجاب', en: 'Abayas & hijabs' },
  traditional_wear: { category: 'fashion', ar: 'أزياء تراثية', en: 'Traditional wear' },
  shoes: { category: 'fashion', ar: 'أحذية', en: 'Shoes' },
  bags: { category: 'fashion', ar: 'حقائب', en: 'Bags' },
  jewellery: { category: 'fashion', ar: 'مجوهرات وساعات', en: 'Jewellery & watches' },
  accessories: { category: 'fashion', ar: 'إكسسوارات', en: 'Accessories' },

  perfumes: { category: 'beauty', ar: 'عطور وبخور', en: 'Perfumes & incense' },
  makeup: { category: 'beauty', ar: 'مكياج', en: 'Makeup' },
  skincare: { category: 'beauty', ar: 'العناية بالبشرة', en: 'Skincare' },
  haircare: { category: 'beauty', ar: 'العناية بالشعر', en: 'Haircare' },
  bath: { category: 'beauty', ar: 'الاستحمام والجسم', en: 'Bath & body' },
  grooming: { category: 'beauty', ar: 'الحلاقة', en: 'Shaving & grooming' },

  produce: { category: 'groceries', ar: 'خضار وفواكه', en: 'Fruit & vegetables' },
  meat: { category: 'groceries', ar: 'لحوم وأسماك', en: 'Meat & fish' },
  dairy: { category: 'groceries', ar: 'ألبان وبيض', en: 'Dairy & eggs' },
  bakery: { category: 'groceries', ar: 'مخبوزات', en: 'Bakery' },
  pantry: { category: 'groceries', ar: 'مواد تموينية', en: 'Pantry' },
  spices: { category: 'groceries', ar: 'بهارات وأعشاب', en: 'Spices & herbs' },
  dates_nuts: { category: 'groceries', ar: 'تمور ومكسرات', en: 'Dates & nuts' },
  sweets: { category: 'groceries', ar: 'حلويات وتسالي', en: 'Sweets & snacks' },
  drinks: { category: 'groceries', ar: 'مشروبات', en: 'Drinks' },

  furniture: { category: 'home', ar: 'أثاث', en: 'Furniture' },
  appliances: { category: 'home', ar: 'أجهزة منزلية', en: 'Appliances' },
  kitchen: { category: 'home', ar: 'المطبخ والمائدة', en: 'Kitchen & dining' },
  bedding: { category: 'home', ar: 'مفروشات وسجاد', en: 'Bedding & rugs' },
  decor: { category: 'home', ar: 'ديكور وإضاءة', en: 'Decor & lighting' },
  cleaning: { category: 'home', ar: 'منظفات', en: 'Cleaning' },
  tools: { category: 'home', ar: 'عُدد وأدوات', en: 'Tools' },
  garden: { category: 'home', ar: 'نباتات وحدائق', en: 'Plants & garden' },

  medicines: { category: 'pharmacy', ar: 'أدوية', en: 'Medicines' },
  vitamins: { category: 'pharmacy', ar: 'فيتامينات ومكملات', en: 'Vitamins & supplements' },
  first_aid: { category: 'pharmacy', ar: 'إسعافات أولية', en: 'First aid' },
  medical_devices: { category: 'pharmacy', ar: 'أجهزة طبية', en: 'Medical devices' },
  baby_care: { category: 'pharmacy', ar: 'الأم والطفل', en: 'Mother & baby' },
  oral_care: { category: 'pharmacy', ar: 'الفم والأسنان', en: 'Oral care' },
  personal_care: { category: 'pharmacy', ar: 'النظافة الشخصية', en: 'Personal hygiene' },

  books: { category: 'other', ar: 'كتب', en: 'Books' },
  stationery: { category: 'other', ar: 'قرطاسية', en: 'Stationery' },
  toys: { category: 'other', ar: 'ألعاب أطفال', en: 'Toys' },
  sports: { category: 'other', ar: 'رياضة ورحلات', en: 'Sports & outdoors' },
  automotive: { category: 'other', ar: 'مستلزمات السيارات', en: 'Car supplies' },
  pets: { category: 'other', ar: 'حيوانات أليفة', en: 'Pet supplies' },
  gifts: { category: 'other', ar: 'هدايا وزهور', en: 'Gifts & flowers' },
  crafts: { category: 'other', ar: 'حِرف يدوية', en: 'Handicrafts' },
  music: { category: 'other', ar: 'آلات موسيقية', en: 'Musical instruments' },
} as const satisfies Record<string, Localised & { category: CategoryId }>;

export type SubcategoryId = keyof typeof subcategories;
export const subcategoryIds = Object.keys(subcategories) as [SubcategoryId, ...SubcategoryId[]];

/** A category or a subcategory. */
export type ShelfId = CategoryId | SubcategoryId;

export function isCategory(value: string): value is CategoryId {
  return Object.hasOwn(categoryNames, value);
}

export function isSubcategory(value: string): value is SubcategoryId {
  return Object.hasOwn(subcategories, value);
}

/** The category a shelf belongs to; a category belongs to itself. */
export function categoryOf(shelf: ShelfId): CategoryId {
  return isCategory(shelf) ? shelf : subcategories[shelf].category;
}

export function subcategoriesOf(category: CategoryId): SubcategoryId[] {
  return subcategoryIds.filter((id) => categoryOf(id) === category);
}

export function shelfName(shelf: ShelfId): Localised {
  return isCategory(shelf) ? categoryNames[shelf] : subcategories[shelf];
}

/**
 * The shelves that a choice of categories and subcategories lists, none overlapping another. A
 * subcategory narrows only its own category: Electronics, Fashion and Phones is phones and fashion.
 */
export function chosenShelves(
  categories: readonly CategoryId[] = [],
  chosenSubcategories: readonly SubcategoryId[] = [],
): ShelfId[] {
  const narrowed = new Set(chosenSubcategories.map(categoryOf));
  const whole = categories.filter((category) => !narrowed.has(category));
  return [...new Set([...whole, ...chosenSubcategories])];
}

export const conditionIds = ['new', 'used', 'refurbished'] as const;
export type ConditionId = (typeof conditionIds)[number];

export const conditions: Readonly<Record<ConditionId, { name: Localised; meaning: Localised }>> = {
  new: {
    name: { ar: 'جديد', en: 'New' },
    meaning: { ar: 'لم يُستخدم، وفي عبوته الأصلية', en: 'Never used, in its original packaging' },
  },
  used: {
    name: { ar: 'مستعمل', en: 'Used' },
    meaning: {
      ar: 'استُخدم من قبل، وقد تظهر عليه آثار الاستعمال',
      en: 'Owned before, and may show signs of wear',
    },
  },
  refurbished: {
    name: { ar: 'مُجدَّد', en: 'Refurbished' },
    meaning: {
      ar: 'فُحص وأُصلح ليعمل كالجديد',
      en: 'Inspected and restored to work like new',
    },
  },
};
