import { childSchema } from "../../domain/office/child";
import { defineSource } from "../firebase/dataSource";

export function getWithdrawnChildrenSource() {
  return defineSource(
    childSchema,
    { collection: "children", filters: [["active", "==", false]] },
    { retention: "memory" },
  );
}
