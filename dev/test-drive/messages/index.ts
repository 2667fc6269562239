import { english } from './en';
import { spanish } from './es';

export const PANEL_MESSAGES = { es: spanish, en: english };
