- id: clf-c02
  code: CLF-C02
  name: Cloud Practitioner
  question_id_prefix: clf
  pass_mark_pct: 70
  time_limit_min: 90
  full_length: 65
  domains:
    - id: clf-1
      name: Cloud Concepts
      weight_pct: 24
      target_question_count: 128
      task_name_by_id:
        '1.1': Cloud benefits
        '1.2': Design principles
        '1.3': Migration
        '1.4': Cloud economics
    - id: clf-2
      name: Security and Compliance
      weight_pct: 30
      target_question_count: 152
      task_name_by_id:
        '2.1': Shared responsibility
        '2.2': Governance and compliance
        '2.3': Access management
        '2.4': Security services
    - id: clf-3
      name: Cloud Technology and Services
      weight_pct: 34
      target_question_count: 176
      task_name_by_id:
        '3.1': Deployment and operations
        '3.2': Global infrastructure
        '3.3': Compute
        '3.4': Databases
        '3.5': Networking
        '3.6': Storage
        '3.7': AI and analytics
        '3.8': Other services
    - id: clf-4
      name: Billing, Pricing, and Support
      weight_pct: 12
      target_question_count: 64
      task_name_by_id:
        '4.1': Pricing models
        '4.2': Cost management
        '4.3': Support

- id: saa-c03
  code: SAA-C03
  name: Solutions Architect Associate
  question_id_prefix: saa
  pass_mark_pct: 72
  time_limit_min: 130
  full_length: 65
  domains:
    - id: saa-1
      name: Design Secure Architectures
      weight_pct: 30
      target_question_count: 152
      task_name_by_id:
        '1.1': Access control
        '1.2': Workload protection
        '1.3': Data protection
    - id: saa-2
      name: Design Resilient Architectures
      weight_pct: 26
      target_question_count: 136
      task_name_by_id:
        '2.1': Scalability and decoupling
        '2.2': Availability
    - id: saa-3
      name: Design High-Performing Architectures
      weight_pct: 24
      target_question_count: 128
      task_name_by_id:
        '3.1': Storage performance
        '3.2': Compute performance
        '3.3': Database performance
        '3.4': Network performance
        '3.5': Data ingestion
    - id: saa-4
      name: Design Cost-Optimized Architectures
      weight_pct: 20
      target_question_count: 104
      task_name_by_id:
        '4.1': Storage cost
        '4.2': Compute cost
        '4.3': Database cost
        '4.4': Network cost
