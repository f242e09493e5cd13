import type { Point } from '@city-market/core/distance';
import type { Localised } from '@city-market/core/language';

interface District extends Point {
  city: string;
  name: Localised;
}

function district(city: string, en: string, ar: string, lat: number, lng: number): District {
  return { city, name: { en, ar }, lat, lng };
}

/** Rough centres of the capitals' best-known districts, which is how people there give an address. */
export const districts: readonly District[] = [
  district('Amman', 'Downtown', 'وسط البلد', 31.9516, 35.9349),
  district('Amman', 'Jabal Amman', 'جبل عمّان', 31.951, 35.918),
  district('Amman', 'Jabal Al Weibdeh', 'جبل اللويبدة', 31.9575, 35.922),
  district('Amman', 'Abdali', 'العبدلي', 31.9635, 35.909),
  district('Amman', 'Jabal Al Hussein', 'جبل الحسين', 31.968, 35.918),
  district('Amman', 'Shmeisani', 'الشميساني', 31.972, 35.896),
  district('Amman', 'Abdoun', 'عبدون', 31.942, 35.884),
  district('Amman', 'Sweifieh', 'الصويفية', 31.957, 35.862),
  district('Amman', 'Um Uthaina', 'أم أذينة', 31.968, 35.872),
  district('Amman', 'Khalda', 'خلدا', 31.995, 35.835),
  district('Amman', "Tla' Al Ali", 'تلاع العلي', 31.999, 35.862),
  district('Amman', 'Jubaiha', 'الجبيهة', 32.025, 35.868),
  district('Amman', 'Sweileh', 'صويلح', 32.023, 35.84),
  district('Amman', 'Tabarbour', 'طبربور', 32.003, 35.94),
  district('Amman', 'Marka', 'ماركا', 31.98, 35.985),
  district('Amman', 'Al Wehdat', 'الوحدات', 31.926, 35.937),
  district('Amman', 'Marj Al Hamam', 'مرج الحمام', 31.895, 35.84),
  district('Amman', 'Wadi Al Seer', 'وادي السير', 31.954, 35.818),
  district('Cairo', 'Downtown', 'وسط البلد', 30.0478, 31.2386),
  district('Cairo', 'Garden City', 'جاردن سيتي', 30.036, 31.231),
  district('Cairo', 'Zamalek', 'الزمالك', 30.061, 31.22),
  district('Cairo', 'Shubra', 'شبرا', 30.085, 31.245),
  district('Cairo', 'Abbassia', 'العباسية', 30.068, 31.28),
  district('Cairo', 'Heliopolis', 'مصر الجديدة', 30.091, 31.323),
  district('Cairo', 'Nasr City', 'مدينة نصر', 30.056, 31.34),
  district('Cairo', 'Mokattam', 'المقطم', 30.015, 31.305),
  district('Cairo', 'Maadi', 'المعادي', 29.96, 31.258),
  district('Cairo', 'Helwan', 'حلوان', 29.85, 31.334),
  district('Cairo', 'New Cairo', 'القاهرة الجديدة', 30.02, 31.46),
  district('Giza', 'Dokki', 'الدقي', 30.038, 31.21),
  district('Giza', 'Mohandessin', 'المهندسين', 30.056, 31.2),
  district('Giza', 'Haram', 'الهرم', 29.993, 31.15),
  district('Algiers', 'Alger Centre', 'الجزائر الوسطى', 36.773, 3.058),
  district('Algiers', 'Casbah', 'القصبة', 36.785, 3.06),
  district('Algiers', 'Bab El Oued', 'باب الوادي', 36.792, 3.05),
  district('Algiers', "Sidi M'Hamed", 'سيدي امحمد', 36.758, 3.054),
  district('Algiers', 'El Biar', 'الأبيار', 36.768, 3.03),
  district('Algiers', 'Hydra', 'حيدرة', 36.745, 3.038),
  district('Algiers', 'Ben Aknoun', 'بن عكنون', 36.758, 3.012),
  district('Algiers', 'Bir Mourad Raïs', 'بئر مراد رايس', 36.735, 3.05),
  district('Algiers', 'Kouba', 'القبة', 36.728, 3.085),
  district('Algiers', 'Hussein Dey', 'حسين داي', 36.743, 3.098),
  district('Algiers', 'El Harrach', 'الحراش', 36.72, 3.138),
  district('Algiers', 'Bab Ezzouar', 'باب الزوار', 36.722, 3.184),
  district('Algiers', 'Chéraga', 'الشراقة', 36.767, 2.959),
];
