/** What erasure does to each table. A new table needs a line here, and erasure must then honour it. */
export const TABLE_FATES = {
  /** No row names an erased person. */
  withTheAccount: [
    ...['users', 'devices', 'sessions', 'codes', 'consents', 'identity_checks', 'identity_photos'],
    ...['card_scans', 'counter_codes', 'uploads', 'signers', 'invitation_counts'],
    ...['idempotency_records', 'alerts', 'paper_views'],
  ],
  /** No row names an erased case. */
  withTheCase: [
    ...['cases', 'parties', 'pages', 'page_readings', 'extracted_fields', 'deadlines'],
    ...['case_index', 'case_marks', 'risk_checks', 'risk_warnings'],
    ...['documents', 'signatures', 'witnessings', 'sync_jobs'],
  ],
  withEither: ['data_keys', 'files'],
  /** Ids, hashes, and ciphertext whose key is destroyed. */
  keptAsEvidence: [
    ...['case_events', 'case_event_heads', 'tombstones', 'seals', 'certificates'],
    ...['ledgers', 'ledger_entries', 'ledger_subtrees', 'deletion_requests'],
    ...['journal_outbox', 'lost_cases'],
  ],
  /** An office's own records, under its key, which the law has it keep. */
  keptByLaw: ['book_entries', 'blocked_entries'],
  notPersonal: [
    ...['installation', 'offices', 'holiday_years', 'loose_blobs', 'call_counts'],
    ...['authorities', 'office_seals', 'sealing_leases'],
  ],
};
