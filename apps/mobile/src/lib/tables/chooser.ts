import type { Table } from "@edgeball/contract/locations";

import { createChooser } from "../navigation";

export const tableChooser = createChooser<Table>("/table/choose");
