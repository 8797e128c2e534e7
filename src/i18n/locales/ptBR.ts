import { en, type Translations } from './en';

export const ptBR: Translations = en;
