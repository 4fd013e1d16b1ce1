import type { FileSharer, FileStore } from "@/lib/service-types/files";

export type BillsServices = { fileStore: FileStore; fileSharer: FileSharer };
