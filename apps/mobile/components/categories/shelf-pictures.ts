import type { ShelfId } from '@city-market/core/taxonomy';
import electronics from '@/assets/shelves/1f4bb.webp';
import fashion from '@/assets/shelves/1f457.webp';
import beauty from '@/assets/shelves/1f484.webp';
import groceries from '@/assets/shelves/1f34e.webp';
import home from '@/assets/shelves/1f6cb.webp';
import pharmacy from '@/assets/shelves/1f48a.webp';
import other from '@/assets/shelves/1f381.webp';
import phones from '@/assets/shelves/1f4f1.webp';
import tablets from '@/assets/shelves/1f4f2.webp';
import computers from '@/assets/shelves/1f5a5.webp';
import televisions from '@/assets/shelves/1f4fa.webp';
import audio from '@/assets/shelves/1f3a7.webp';
import cameras from '@/assets/shelves/1f4f7.webp';
import gaming from '@/assets/shelves/1f3ae.webp';
import wearables from '@/assets/shelves/231a.webp';
import chargers from '@/assets/shelves/1f50c.webp';
import womenswear from '@/assets/shelves/1f45a.webp';
import menswear from '@/assets/shelves/1f454.webp';
import kidswear from '@/assets/shelves/1fa73.webp';
import modestWear from '@/assets/shelves/1f9d5.webp';
import traditionalWear from '@/assets/shelves/1f458.webp';
import shoes from '@/assets/shelves/1f45f.webp';
import bags from '@/assets/shelves/1f45c.webp';
import jewellery from '@/assets/shelves/1f48d.webp';
import accessories from '@/assets/shelves/1f576.webp';
import perfumes from '@/assets/shelves/1f339.webp';
import makeup from '@/assets/shelves/1f485.webp';
import skincare from '@/assets/shelves/1f9f4.webp';
import haircare from '@/assets/shelves/1faae.webp';
import bath from '@/assets/shelves/1f9fc.webp';
import grooming from '@/assets/shelves/1fa92.webp';
import produce from '@/assets/shelves/1f955.webp';
import meat from '@/assets/shelves/1f969.webp';
import dairy from '@/assets/shelves/1f9c0.webp';
import bakery from '@/assets/shelves/1f956.webp';
import pantry from '@/assets/shelves/1fad2.webp';
import spices from '@/assets/shelves/1f336.webp';
import datesNuts from '@/assets/shelves/1f95c.webp';
import sweets from '@/assets/shelves/1f36b.webp';
import drinks from '@/assets/shelves/2615.webp';
import furniture from '@/assets/shelves/1fa91.webp';
import appliances from '@/assets/shelves/1fad6.webp';
import kitchen from '@/assets/shelves/1f373.webp';
import bedding from '@/assets/shelves/1f6cf.webp';
import decor from '@/assets/shelves/1f56f.webp';
import cleaning from '@/assets/shelves/1f9fd.webp';
import tools from '@/assets/shelves/1f9f0.webp';
import garden from '@/assets/shelves/1fab4.webp';
import vitamins from '@/assets/shelves/1f34a.webp';
import firstAid from '@/assets/shelves/1fa79.webp';
import medicalDevices from '@/assets/shelves/1fa7a.webp';
import babyCare from '@/assets/shelves/1f37c.webp';
import oralCare from '@/assets/shelves/1faa5.webp';
import personalCare from '@/assets/shelves/1f9fb.webp';
import books from '@/assets/shelves/1f4da.webp';
import stationery from '@/assets/shelves/1f58d.webp';
import toys from '@/assets/shelves/1f9f8.webp';
import sports from '@/assets/shelves/26bd.webp';
import automotive from '@/assets/shelves/1f697.webp';
import pets from '@/assets/shelves/1f408.webp';
import gifts from '@/assets/shelves/1f490.webp';
import crafts from '@/assets/shelves/1f3fa.webp';
import music from '@/assets/shelves/1f3b8.webp';

/** The files are named by code point; `apps/server/scripts/draw-demo-pictures.ts` draws them. */
export const shelfPictures: Readonly<Record<ShelfId, number>> = {
  electronics,
  fashion,
  beauty,
  groceries,
  home,
  pharmacy,
  other,
  phones,
  tablets,
  computers,
  televisions,
  audio,
  cameras,
  gaming,
  wearables,
  chargers,
  womenswear,
  menswear,
  kidswear,
  modest_wear: modestWear,
  traditional_wear: traditionalWear,
  shoes,
  bags,
  jewellery,
  accessories,
  perfumes,
  makeup,
  skincare,
  haircare,
  bath,
  grooming,
  produce,
  meat,
  dairy,
  bakery,
  pantry,
  spices,
  dates_nuts: datesNuts,
  sweets,
  drinks,
  furniture,
  appliances,
  kitchen,
  bedding,
  decor,
  cleaning,
  tools,
  garden,
  medicines: pharmacy,
  vitamins,
  first_aid: firstAid,
  medical_devices: medicalDevices,
  baby_care: babyCare,
  oral_care: oralCare,
  personal_care: personalCare,
  books,
  stationery,
  toys,
  sports,
  automotive,
  pets,
  gifts,
  crafts,
  music,
};
