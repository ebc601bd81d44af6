export const versionJobs = {};
