import * as v from 'valibot';

import type { Refusal } from './errors';
import {
  codeSchema,
  identifierSchema,
  nameSchema,
  type NetworkHint,
  passwordSchema,
  type Role,
  roleSchema,
  tokenSchema,
  uuidSchema,
} from './fields';
import { clientSignalSchema } from './signals';

export const DISPLAY_NAMESPACE = '/display';

export const phoneHandshakeSchema = v.object({ deviceId: uuidSchema });

export type EmptyResult = Record<string, never>;

export interface JoinResult {
  sessionId: string;
  channelName: string;
  role: Role;
  approvalRequired: boolean;
  resumeToken: string;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface IceConfig {
  networkHint: NetworkHint;
  iceServers: IceServer[];
}

export interface PasswordResult {
  password: string;
  pairingUrl: string;
}

export interface RegisterResult extends PasswordResult {
  code: string;
  displayToken: string;
  sessionId: string;
}

export const phoneCallSchemas = {
  join: v.object({
    code: codeSchema,
    password: passwordSchema,
    deviceId: uuidSchema,
    displayName: nameSchema,
    pairingToken: v.optional(tokenSchema),
  }),
  resume: v.object({ sessionId: identifierSchema, resumeToken: tokenSchema }),
  'set-name': v.object({ displayName: nameSchema }),
  leave: v.object({}),
  'ice-config': v.object({}),
  signal: clientSignalSchema,
};

export interface PhoneCallResults {
  join: JoinResult;
  resume: JoinResult;
  'set-name': EmptyResult;
  leave: EmptyResult;
  'ice-config': IceConfig;
  signal: EmptyResult;
}

export type PhoneCall = keyof PhoneCallResults;
export type PhoneCallPayload<Call extends PhoneCall> = v.InferOutput<
  (typeof phoneCallSchemas)[Call]
>;
export type PhoneCallResponse<Call extends PhoneCall> = PhoneCallResults[Call] | Refusal;

export const displayCallSchemas = {
  register: v.object({
    name: nameSchema,
    displayToken: v.optional(tokenSchema),
    receiverId: v.optional(identifierSchema),
    registrationKey: v.optional(tokenSchema),
  }),
  'rotate-password': v.object({ resetFailureCount: v.optional(v.boolean(), false) }),
  'set-role': v.object({ deviceId: uuidSchema, role: roleSchema }),
  'set-controller': v.object({ deviceId: v.nullable(uuidSchema) }),
  'set-drawing': v.object({ drawingAllowed: v.boolean() }),
  'remove-participant': v.object({ deviceId: uuidSchema }),
  end: v.object({}),
  'ice-config': v.object({}),
  signal: clientSignalSchema,
};

export interface DisplayCallResults {
  register: RegisterResult;
  'rotate-password': PasswordResult;
  'set-role': EmptyResult;
  'set-controller': EmptyResult;
  'set-drawing': EmptyResult;
  'remove-participant': PasswordResult;
  end: RegisterResult;
  'ice-config': IceConfig;
  signal: EmptyResult;
}

export type DisplayCall = keyof DisplayCallResults;
export type DisplayCallPayload<Call extends DisplayCall> = v.InferOutput<
  (typeof displayCallSchemas)[Call]
>;
export type DisplayCallResponse<Call extends DisplayCall> = DisplayCallResults[Call] | Refusal;
