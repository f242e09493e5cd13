import type { CountryCode } from './countries';
import type { Point } from './distance';
import type { Language, Localised } from './language';
import { cleanTyped } from './parsed';

export interface City extends Point {
  /** The English name is also the value that is stored and filtered by. */
  name: Localised;
  otherSpellings: string[];
}

function city(en: string, ar: string, lat: number, lng: number, ...otherSpellings: string[]): City {
  return { name: { en, ar }, lat, lng, otherSpellings };
}

/** The cities the app offers, each country's capital first. */
export const cities: Readonly<Record<CountryCode, readonly [City, ...City[]]>> = {
  JO: [
    city('Amman', 'عمّان', 31.9539, 35.9106),
    city('Zarqa', 'الزرقاء', 32.0728, 36.088, 'Az Zarqa'),
    city('Irbid', 'إربد', 32.5556, 35.85),
    city('Russeifa', 'الرصيفة', 32.0178, 36.0464, 'Rusaifa'),
    city('Aqaba', 'العقبة', 29.5267, 35.0078),
    city('Salt', 'السلط', 32.0392, 35.7272, 'As Salt'),
    city('Madaba', 'مادبا', 31.716, 35.7939),
    city('Mafraq', 'المفرق', 32.3429, 36.208),
    city('Jerash', 'جرش', 32.2808, 35.8993, 'Jarash'),
    city('Ajloun', 'عجلون', 32.3326, 35.7517, 'Ajlun'),
    city('Karak', 'الكرك', 31.1853, 35.7048, 'Kerak'),
    city('Tafilah', 'الطفيلة', 30.8375, 35.6044, 'Tafila'),
    city("Ma'an", 'معان', 30.1962, 35.7341),
    city('Ramtha', 'الرمثا', 32.5587, 36.0082),
  ],
  EG: [
    city('Cairo', 'القاهرة', 30.0444, 31.2357, 'Le Caire'),
    city('Giza', 'الجيزة', 30.0131, 31.2089),
    city('Alexandria', 'الإسكندرية', 31.2001, 29.9187, 'Alexandrie'),
    city('6th of October', 'السادس من أكتوبر', 29.9729, 30.9444, '6 October', '6 أكتوبر'),
    city('Shubra El Kheima', 'شبرا الخيمة', 30.1286, 31.2422),
    city('Port Said', 'بورسعيد', 31.2653, 32.3019),
    city('Suez', 'السويس', 29.9737, 32.5263),
    city('Ismailia', 'الإسماعيلية', 30.6043, 32.2723),
    city('Mansoura', 'المنصورة', 31.0364, 31.3807, 'Mansurah'),
    city('Tanta', 'طنطا', 30.7885, 31.0019),
    city('El Mahalla El Kubra', 'المحلة الكبرى', 30.9706, 31.1669),
    city('Zagazig', 'الزقازيق', 30.5877, 31.502),
    city('Damietta', 'دمياط', 31.4165, 31.8133),
    city('Damanhur', 'دمنهور', 31.0341, 30.4682),
    city('Banha', 'بنها', 30.4598, 31.1842, 'Benha'),
    city('Faiyum', 'الفيوم', 29.3084, 30.8428, 'Fayoum'),
    city('Beni Suef', 'بني سويف', 29.0744, 31.0979),
    city('Minya', 'المنيا', 28.1099, 30.7503),
    city('Asyut', 'أسيوط', 27.181, 31.1837, 'Assiut'),
    city('Sohag', 'سوهاج', 26.557, 31.6948),
    city('Qena', 'قنا', 26.1642, 32.7267),
    city('Luxor', 'الأقصر', 25.6989, 32.6421),
    city('Aswan', 'أسوان', 24.0908, 32.8994),
    city('Hurghada', 'الغردقة', 27.2579, 33.8116),
    city('Sharm El Sheikh', 'شرم الشيخ', 27.9158, 34.33),
    city('Marsa Matruh', 'مرسى مطروح', 31.3529, 27.2373),
  ],
  DZ: [
    city('Algiers', 'الجزائر العاصمة', 36.7538, 3.0588, 'Alger', 'الجزائر'),
    city('Oran', 'وهران', 35.6971, -0.6308),
    city('Constantine', 'قسنطينة', 36.365, 6.6147),
    city('Annaba', 'عنابة', 36.9, 7.7667),
    city('Blida', 'البليدة', 36.47, 2.8277),
    city('Sétif', 'سطيف', 36.1911, 5.4137),
    city('Batna', 'باتنة', 35.556, 6.1741),
    city('Djelfa', 'الجلفة', 34.6728, 3.263),
    city('Sidi Bel Abbès', 'سيدي بلعباس', 35.1899, -0.6309),
    city('Biskra', 'بسكرة', 34.8504, 5.728),
    city('Tébessa', 'تبسة', 35.4042, 8.1242),
    city('Tlemcen', 'تلمسان', 34.8783, -1.315),
    city('Béjaïa', 'بجاية', 36.7559, 5.0843),
    city('Tizi Ouzou', 'تيزي وزو', 36.7118, 4.0459),
    city('Boumerdès', 'بومرداس', 36.7664, 3.4772),
    city('Skikda', 'سكيكدة', 36.8762, 6.9092),
    city('Chlef', 'الشلف', 36.1653, 1.3345),
    city('Mostaganem', 'مستغانم', 35.9312, 0.0892),
    city('Tiaret', 'تيارت', 35.371, 1.317),
    city('Ouargla', 'ورقلة', 31.9493, 5.325),
    city('Ghardaïa', 'غرداية', 32.4909, 3.6735),
    city('El Oued', 'الوادي', 33.3561, 6.8632),
    city('Béchar', 'بشار', 31.6167, -2.2167),
    city('Tamanrasset', 'تمنراست', 22.785, 5.5228),
  ],
};

/** A name without what varies between spellings: case, accents, vowel marks, spaces, the article. */
function spellingKey(name: string): string {
  return cleanTyped(name)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u0655\u0640]/g, '')
    .replace(/^(ال|[ae]l[\s-])/, '')
    .replace(/[\s'’‘`.-]/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}

const bySpelling = new Map(
  Object.values(cities)
    .flat()
    .flatMap((known) =>
      [known.name.en, known.name.ar, ...known.otherSpellings].map(
        (spelling) => [spellingKey(spelling), known] as const,
      ),
    ),
);

export function findCity(typed: string): City | undefined {
  return bySpelling.get(spellingKey(typed));
}

/** What is stored and filtered by: a known city's English name, and any other place as typed. */
export function canonicalCity(typed: string): string {
  return findCity(typed)?.name.en ?? typed.trim().replace(/\s+/g, ' ');
}

/** A stored city as a reader of `language` should see it. */
export function cityName(stored: string, language: Language): string {
  return findCity(stored)?.name[language] ?? stored;
}
