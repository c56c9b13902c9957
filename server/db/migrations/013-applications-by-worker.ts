export default `
-- A page of postings looks up one worker's application for each. In this order they share a leaf page.
create unique index applications_by_worker on applications (worker_id, posting_id);
`;
