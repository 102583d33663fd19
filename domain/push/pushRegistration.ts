import * as v from "valibot";
import { idSchema } from "../schemas";

/**
 * Names a document of `pushRegistrations`. `registrationId` is a secret that only the registering device knows,
 * and it lets that device release its token after the user has signed out.
 */
export const registrationKeySchema = v.object({ facilityId: idSchema, registrationId: idSchema });
export type RegistrationKey = v.InferOutput<typeof registrationKeySchema>;

export const pushRegistrationSchema = v.object({ uid: v.string(), token: v.string() });
export type PushRegistrationDocument = v.InferOutput<typeof pushRegistrationSchema>;
