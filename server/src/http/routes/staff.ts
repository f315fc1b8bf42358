import {
  inviteSchema,
  resetCodeSchema,
  roleRequestSchema,
  staffListingSchema,
  staffSchema,
} from '@service-tracking/domain/accounts/schemas';
import { idParams, pageOf } from '@service-tracking/domain/common/fields';
import { listInvites, revokeInvite } from '../../features/staff/invites';
import {
  changeRole,
  giveResetCode,
  inviteStaff,
  listStaff,
  removeStaff,
} from '../../features/staff/members';
import { route } from '../route';

export const staffRoutes = [
  route({
    method: 'GET',
    url: '/staff',
    summary: "The shop's staff",
    access: ['admin', 'counter'],
    reply: pageOf(staffListingSchema),
    handle: ({ services, caller }) => listStaff(services, caller),
  }),
  route({
    method: 'PATCH',
    url: '/staff/:id',
    summary: "Change someone's role, which ends their shift",
    access: ['admin'],
    params: idParams,
    body: roleRequestSchema,
    reply: staffSchema,
    handle: ({ services, caller, params, body }) =>
      changeRole(services, caller, params.id, body.role),
  }),
  route({
    method: 'DELETE',
    url: '/staff/:id',
    summary: 'Remove someone, which ends their sessions, shift and streams',
    access: ['admin'],
    params: idParams,
    reply: staffSchema,
    handle: ({ services, caller, params }) => removeStaff(services, caller, params.id),
  }),
  route({
    method: 'POST',
    url: '/staff/:id/reset-code',
    summary: 'Make a code with which someone else can choose a new password, within an hour',
    access: ['admin'],
    params: idParams,
    reply: resetCodeSchema,
    handle: ({ services, caller, params }) => giveResetCode(services, caller, params.id),
  }),
  route({
    method: 'POST',
    url: '/invites',
    summary: 'Make a code with which one person can join, within 7 days',
    access: ['admin'],
    body: roleRequestSchema,
    reply: inviteSchema,
    handle: ({ services, caller, body }) => inviteStaff(services, caller, body.role),
  }),
  route({
    method: 'GET',
    url: '/invites',
    summary: 'The invites that can still be used',
    access: ['admin'],
    reply: pageOf(inviteSchema),
    handle: ({ services, caller }) => listInvites(services, caller),
  }),
  route({
    method: 'DELETE',
    url: '/invites/:id',
    summary: 'Revoke an invite',
    access: ['admin'],
    params: idParams,
    reply: inviteSchema,
    handle: ({ services, caller, params }) => revokeInvite(services, caller, params.id),
  }),
];
