export const NOT_STORED = "This device couldn't store it. Free some space and try again.";
