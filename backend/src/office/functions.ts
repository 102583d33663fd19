import type * as v from "valibot";
import {
  replaceIssuedPasswordOperation,
  revokeEarlierSignInsOperation,
} from "../../../domain/account/password";
import * as operations from "../../../domain/office/operations";
import type { Operation } from "../../../domain/operation";
import { replaceIssuedPassword } from "../account/issuedPassword";
import { revokeEarlierSignIns } from "../account/revokeEarlierSignIns";
import { createEndpoint, defineHandler, type OperationContext } from "../endpoint";
import { planAbsence, removeAbsence, setClosedDates, setOpenWeekdays } from "./calendar";
import { addChild, updateChild } from "./children";
import { deleteClass, reorderClasses, saveClass } from "./classes";
import { moveChildren, reenrolChild, withdrawChild } from "./enrolment";
import { saveFacility } from "./facility";
import { issueAccount } from "./issueAccount";
import { resetPassword, setStaffActive, updateStaff } from "./staff";

/** A command returns no data: clients see its effect through their listeners. */
function defineCommand<TInput extends v.GenericSchema>(
  operation: Operation<TInput, v.GenericSchema<null>>,
  accessLevel: "account" | "staff" | "admin",
  run: (input: v.InferOutput<TInput>, context: OperationContext) => Promise<void>,
) {
  return defineHandler(operation, accessLevel, async (input, context) => {
    await run(input, context);
    return null;
  });
}

export function createOfficeFunctions() {
  return {
    office: createEndpoint([
      defineCommand(replaceIssuedPasswordOperation, "account", replaceIssuedPassword),
      defineCommand(revokeEarlierSignInsOperation, "staff", revokeEarlierSignIns),
      defineCommand(operations.saveFacilityOperation, "admin", saveFacility),
      defineCommand(operations.saveClassOperation, "admin", saveClass),
      defineCommand(operations.reorderClassesOperation, "admin", reorderClasses),
      defineCommand(operations.deleteClassOperation, "admin", deleteClass),
      defineCommand(operations.addChildOperation, "admin", addChild),
      defineCommand(operations.updateChildOperation, "admin", updateChild),
      defineCommand(operations.withdrawChildOperation, "admin", withdrawChild),
      defineCommand(operations.reenrolChildOperation, "admin", reenrolChild),
      defineCommand(operations.moveChildrenOperation, "admin", moveChildren),
      defineCommand(operations.setOpenWeekdaysOperation, "admin", setOpenWeekdays),
      defineCommand(operations.setClosedDatesOperation, "admin", setClosedDates),
      defineCommand(operations.planAbsenceOperation, "admin", planAbsence),
      defineCommand(operations.removeAbsenceOperation, "admin", removeAbsence),
      defineCommand(operations.issueAccountOperation, "admin", issueAccount),
      defineCommand(operations.updateStaffOperation, "admin", updateStaff),
      defineCommand(operations.setStaffActiveOperation, "admin", setStaffActive),
      defineCommand(operations.resetPasswordOperation, "admin", resetPassword),
    ]),
  };
}
