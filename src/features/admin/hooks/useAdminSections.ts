import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';

import { useIsManager } from './useIsManager';

type SectionDefinition = { screen: string; title: string; summary: string; icon: IconName; tone: Tone };

const DESK_SECTIONS = [
  {
    screen: 'Today',
    title: 'Today',
    summary: 'Who is expected, here and ready',
    icon: 'today',
    tone: 'primary',
  },
  {
    screen: 'Appointments',
    title: 'Appointments',
    summary: 'Book, move and cancel',
    icon: 'calendar',
    tone: 'purple',
  },
  { screen: 'Owners', title: 'Owners', summary: 'Contacts, pets and visits', icon: 'people', tone: 'pink' },
] as const satisfies SectionDefinition[];

const MANAGER_SECTIONS = [
  {
    screen: 'Payments',
    title: 'Payments',
    summary: 'Takings, refunds and receipts',
    icon: 'card',
    tone: 'success',
  },
  {
    screen: 'Timesheet',
    title: 'Timesheet',
    summary: 'Hours and tips for payroll',
    icon: 'time',
    tone: 'warning',
  },
  { screen: 'Staff', title: 'Staff', summary: 'Skills, PINs and badges', icon: 'id-card', tone: 'primary' },
  { screen: 'Services', title: 'Services', summary: 'Prices and add-ons', icon: 'cut', tone: 'pink' },
  {
    screen: 'Plans',
    title: 'Memberships',
    summary: 'Plans and their questions',
    icon: 'ribbon',
    tone: 'purple',
  },
  { screen: 'Rooms', title: 'Rooms', summary: 'Tables, tubs and play areas', icon: 'grid', tone: 'success' },
  {
    screen: 'Settings',
    title: 'Settings',
    summary: 'Hours, tax, waiver and devices',
    icon: 'settings',
    tone: 'neutral',
  },
] as const satisfies SectionDefinition[];

const ALL_SECTIONS = [...DESK_SECTIONS, ...MANAGER_SECTIONS];

type AdminSection = (typeof ALL_SECTIONS)[number];

export function useAdminSections(): readonly AdminSection[] {
  return useIsManager() ? ALL_SECTIONS : DESK_SECTIONS;
}
