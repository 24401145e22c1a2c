-- A final document never changes, whatever the code above the database does.
-- The one exception is erasure after retention: a transaction that names a case in the setting
-- notary.erasing_case may delete that case's rows. Nothing may update them.

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % refused: the record is final', tg_op, tg_table_name
    using errcode = 'integrity_constraint_violation', constraint = 'final_record';
end $$;
--> statement-breakpoint
create function is_being_erased(case_id uuid) returns boolean language sql stable
  return case_id::text is not distinct from current_setting('notary.erasing_case', true);
--> statement-breakpoint
create function final_case_of(document_id uuid) returns uuid language sql stable
  return (select case_id from documents where id = document_id and state = 'final');
--> statement-breakpoint
create function is_final_file(owner_id uuid, file_id uuid) returns boolean language sql stable
  return exists (
    select from documents d left join signatures s on s.document_id = d.id
    where d.case_id = owner_id and d.state = 'final' and file_id in (d.file_ref, s.file_ref)
  );
--> statement-breakpoint
create trigger final_update before update on documents for each row
  when (old.state = 'final')
  execute function refuse_change();
--> statement-breakpoint
create trigger final_delete before delete on documents for each row
  when (old.state = 'final' and not is_being_erased(old.case_id))
  execute function refuse_change();
--> statement-breakpoint
create trigger frozen_content before update on documents for each row
  when (old.state = 'frozen' and (
    new.state = 'draft'
    or (old.file_ref, old.content_sha256, old.content_length)
      is distinct from (new.file_ref, new.content_sha256, new.content_length)
  ))
  execute function refuse_change();
--> statement-breakpoint
create trigger final_insert before insert on signatures for each row
  when (final_case_of(new.document_id) is not null)
  execute function refuse_change();
--> statement-breakpoint
create trigger final_update before update on signatures for each row
  when (coalesce(final_case_of(old.document_id), final_case_of(new.document_id)) is not null)
  execute function refuse_change();
--> statement-breakpoint
create trigger final_delete before delete on signatures for each row
  when (final_case_of(old.document_id) is not null
    and not is_being_erased(final_case_of(old.document_id)))
  execute function refuse_change();
--> statement-breakpoint
create trigger final_update before update on files for each row
  when (is_final_file(old.owner_id, old.id))
  execute function refuse_change();
--> statement-breakpoint
create trigger final_delete before delete on files for each row
  when (is_final_file(old.owner_id, old.id) and not is_being_erased(old.owner_id))
  execute function refuse_change();
--> statement-breakpoint
create trigger final_numbers before update on cases for each row
  when (old.registry_number is not null
    and (old.registry_number, old.book_number) is distinct from (new.registry_number, new.book_number))
  execute function refuse_change();
--> statement-breakpoint
create trigger final_change before update or delete on seals for each row
  execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on seals execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on signatures execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on files execute function refuse_change();
--> statement-breakpoint
create trigger final_change before update or delete on book_entries for each row
  execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on book_entries execute function refuse_change();
--> statement-breakpoint
create trigger final_change before update or delete on ledger_entries for each row
  execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on ledger_entries execute function refuse_change();
--> statement-breakpoint
create trigger final_change before update or delete on ledger_subtrees for each row
  execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on ledger_subtrees execute function refuse_change();
--> statement-breakpoint
create trigger final_change before update or delete on tombstones for each row
  execute function refuse_change();
--> statement-breakpoint
create trigger final_truncate before truncate on tombstones execute function refuse_change();
--> statement-breakpoint
create trigger final_update before update on witnessings for each row
  execute function refuse_change();
