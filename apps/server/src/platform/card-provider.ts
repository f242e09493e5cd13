export interface CardProvider {
  name: string;
}
