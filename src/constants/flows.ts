/** Step 1 of every flow identifies the owner; `firstScreen` follows it. `stepCount` sizes the progress dots. */
export const ownerFlows = {
  register: { firstScreen: 'PetList', stepCount: 2 },
  checkIn: { firstScreen: 'CheckIn', stepCount: 3 },
  checkOut: { firstScreen: 'CheckOut', stepCount: 3 },
  walkIn: { firstScreen: 'WalkIn', stepCount: 3 },
  membership: { firstScreen: 'MembershipCatalog', stepCount: 4 },
} as const;

export type OwnerFlow = keyof typeof ownerFlows;
